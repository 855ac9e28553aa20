export const legalText = {
  disclaimer:
    'Dawnline is for information only. It is not a medical device, it does not diagnose, and it gives no live alerts. Consult your clinician before changing your treatment.',
  clinicianLine: 'Consult your clinician before changing your treatment.',
};
