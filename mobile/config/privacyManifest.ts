import type { ExpoConfig } from 'expo/config';

/** What the server keeps, in Apple's terms. Keep it equal to the table in docs/privacy.md. */
const COLLECTED_DATA_TYPES = [
  'EmailAddress',
  'PhoneNumber',
  'UserID',
  'Health',
  'Fitness',
  'OtherUserContent',
  'GameplayContent',
  'PurchaseHistory',
];

/** `pod install` adds the system APIs that the libraries declare. */
export const PRIVACY_MANIFEST: NonNullable<ExpoConfig['ios']>['privacyManifests'] = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((name) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${name}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  // expo-widgets shares the timelines through the app group's defaults, and declares nothing itself.
  NSPrivacyAccessedAPITypes: [
    {
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
    },
  ],
};
