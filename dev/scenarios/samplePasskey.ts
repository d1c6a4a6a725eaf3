export const SAMPLE_PASSKEY = '2580';
