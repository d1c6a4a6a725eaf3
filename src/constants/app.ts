export const APPLICATION_ID = 'app.ninekey.launcher';
