export const MEDICAL_NOTICE =
  'Not a medical device. It doesn’t replace direct supervision or professional advice.';

export const PRIVACY_NOTE =
  'Your account stores only what you enter: class names, student initials or nicknames, and which watch is whose. Movement data stays on the watch. Readings and sessions stay on this device and are gone when you close the app.';
