const RIGHT_TO_LEFT_LABELS = [
  'الهاتف',
  'הודעות',
  'الكاميرا',
  'בנק הדואר',
  'بطاقات الولاء',
  'לוח שנה',
  'الآلة الحاسبة',
  'מזג האוויר',
  'البريد الإلكتروني',
];

/** Each label contains the app's name, so that the same digits find it in every set. */
export const LABEL_SETS = {
  normal: (name: string) => name,
  long: (name: string) => `${name} Professional Edition: Everything You Need Every Single Day`,
  rtl: (name: string, index: number) =>
    `${RIGHT_TO_LEFT_LABELS[index % RIGHT_TO_LEFT_LABELS.length]} ${name}`,
};

export type LabelSetName = keyof typeof LABEL_SETS;

export const LABEL_SET_NAMES = Object.keys(LABEL_SETS) as LabelSetName[];
