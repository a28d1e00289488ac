/** Apple's reason codes for the APIs that the linked libraries call. `1C8F.1` is the widgets' app group. */
const ACCESS_REASONS = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['1C8F.1', 'CA92.1'],
};

/** The purpose of each kind of data that the backend keeps. The user opts in to all of them. */
const COLLECTION_PURPOSES = {
  DeviceID: 'Analytics',
  PhotosorVideos: 'AppFunctionality',
  ProductInteraction: 'Analytics',
};

module.exports = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(ACCESS_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
  NSPrivacyCollectedDataTypes: Object.entries(COLLECTION_PURPOSES).map(([dataType, purpose]) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: false,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: [`NSPrivacyCollectedDataTypePurpose${purpose}`],
  })),
};
