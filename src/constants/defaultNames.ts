export const DEFAULT_NAMES = {
  recordingPrefix: 'Recording',
  scanPrefix: 'Scan',
  recoveredRecording: 'Recovered recording',
  recoveredScan: 'Recovered scan',
  passSuffix: ', pass',
  baselineMarker: 'New baseline',
  markersFileSuffix: ' markers.csv',
} as const;
