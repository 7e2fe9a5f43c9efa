export const bodyDiary = {
  title: 'Body diary',
  tileCaption: 'On this phone only',
  lock: {
    prompt: 'Unlock your body diary',
    unlock: 'Unlock',
    locked: { title: 'Only you can see this', message: 'Unlock with your face, fingerprint or passcode.' },
    failed: {
      title: 'We couldn’t confirm it’s you',
      message: 'Your photos stay hidden. Try again when you’re ready.',
    },
    unavailable: {
      title: 'Set up a screen lock first',
      message:
        'The body diary opens only with your face, fingerprint or passcode. Add one in your phone’s settings.',
    },
  },
  empty: {
    title: 'See what the scale can’t show',
    message:
      'Take a photo every week or two, in the same pose and light. Photos stay on this phone and are left out of every backup.',
  },
  takePhoto: 'Take a photo',
  choosePhoto: 'Choose from library',
  cameraOff: 'Allow the camera in your phone’s settings, or choose a photo from your library.',
  photoLabel: 'Photo of {{date}}',
  changeDate: 'Change date',
  deletion: {
    title: 'Delete this photo?',
    message: 'Dayring keeps no other copy, so this can’t be undone.',
  },
  comparison: {
    title: 'Compare',
    before: 'Before',
    after: 'After',
    earlier: '{{side}}: earlier photo',
    later: '{{side}}: later photo',
    interval: 'Time between',
    weightChange: 'Weight change',
  },
} as const;
