import type { ExpoConfig } from 'expo/config';

/** The message, email, screenshots and diagnostics of the optional feedback form. */
const FEEDBACK_DATA_TYPES = [
  'CustomerSupport',
  'EmailAddress',
  'PhotosorVideos',
  'OtherDiagnosticData',
];

/** CocoaPods adds the required-reason APIs that the libraries declare in their own manifests. */
export const PRIVACY_MANIFEST: NonNullable<ExpoConfig['ios']>['privacyManifests'] = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: FEEDBACK_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    // A submission that includes an email address is stored together with it.
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
};
