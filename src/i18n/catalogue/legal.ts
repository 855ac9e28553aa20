export const legalText = {
  disclaimer:
    'Dawnline is for information only. It is not a medical device, it does not diagnose, and it gives no live alerts. Consult your clinician before changing your treatment.',
  limits:
    'Readings can be late, missing or wrong. Keep your monitor’s own alarms on. In an emergency, follow your care plan and call your emergency services.',
  clinicianLine: 'Consult your clinician before changing your treatment.',
};

export const aboutText = {
  title: 'About',
  link: { title: 'About Dawnline', detail: 'Version, disclaimer and privacy policy' },
  version: (version: string) => `Version ${version}`,
  disclaimer: 'Medical disclaimer',
  policy: { title: 'Privacy policy', detail: 'What stays, and what can leave' },
};

/** PRIVACY.md says the same, and a test holds the two together. */
export const privacyPolicy = [
  {
    title: 'In short',
    paragraphs: [
      'Dawnline has no account, no server, no analytics and no advertising. Its makers receive nothing from the app.',
    ],
  },
  {
    title: 'What the app reads and keeps',
    paragraphs: [
      'With your permission, it reads blood glucose, sleep, workouts and carbohydrates from Apple Health or Health Connect, and alcohol from Apple Health. Glucose and sleep are used to analyse your nights. The rest is used only to suggest journal tags, and is not kept. It never writes to or deletes from the health store.',
      'If you turn on the morning notification, it also reads glucose and sleep while it is closed.',
      'Readings, sleep, your journal and your chats are kept on this device, outside cloud backups and device transfer. From an imported file it keeps times and glucose values only. The coach runs on the device.',
    ],
  },
  {
    title: 'What can leave the device',
    paragraphs: [
      'Files that you share. A PDF, a CSV or an export goes where you send it, and is not encrypted.',
      'Settings: the two thresholds, the range, the unit, the sleep source, your usual bed and wake times, the notification switch and your choice of built-in tags. They go through iCloud on Apple devices, and into the system backup on Android. Your injection day and your own tags stay here.',
      'Your latest result and dawn score go directly to a paired Apple Watch that has the app. Widgets and notifications show results on your screens, and the system may repeat a notification on a paired device.',
      'Tapping a reference opens its publisher’s page in your browser. The link holds nothing about you.',
    ],
  },
  {
    title: 'Push code that is not used',
    paragraphs: [
      'The morning notification is made on the device with the open-source library expo-notifications. That library also contains code for push messages, and on Android it links Firebase Cloud Messaging, ShortcutBadger and the Play install referrer. Dawnline sets up none of them and never asks for a push token. It has no push entitlement on iOS, and no internet permission on Android.',
    ],
  },
  {
    title: 'Deleting your data',
    paragraphs: [
      'Your data is kept until you delete it. In Settings, Your data lets you delete your journal, your chats or everything, synced settings included. Uninstalling removes all that is on the device. You can withdraw health access at any time in the system settings.',
    ],
  },
];
