/** The panel's choices and their labels, shared with the end-to-end harness. */

export const TAG_SAMPLE_LABELS = {
  plainTag: 'Plain tag with barcode',
  raisedCentsTag: 'Raised cents, reduced',
  multiBuyTag: 'Multi-buy offer',
  freeUnitTag: 'Buy one, get one free',
  quantityTierTag: 'Bulk price',
  depositTag: 'Bottle with deposit',
  loyaltyTag: 'Loyalty offer',
  weightTag: 'Loose produce',
  wornTag: 'Worn tag, hard to read',
  emptyShelf: 'Empty shelf',
};

export const CODE_SAMPLE_LABELS = {
  ean13: 'EAN-13',
  secondEan13: 'Another EAN-13',
  upcA: 'UPC-A',
  weighedLabel: 'US weighed-goods label',
  itf14: 'ITF-14 multipack',
  dataBar: 'GS1 DataBar',
  jsonQr: 'QR with name and price',
  gs1DataMatrix: 'GS1 Data Matrix with price',
  wifiQr: 'Wi-Fi QR',
};

export type TagSampleId = keyof typeof TAG_SAMPLE_LABELS;
export type CodeSampleId = keyof typeof CODE_SAMPLE_LABELS;
export type SampleId = TagSampleId | CodeSampleId;

export const CAMERA_SOURCE_LABELS = {
  sample: 'Built-in',
  file: 'Your file',
  webcam: 'Webcam',
};

export type CameraSource = keyof typeof CAMERA_SOURCE_LABELS;

export const SWITCH_LABELS = {
  cameraDenied: 'Deny the camera',
  cameraMissing: 'No camera',
  photoLibraryDenied: 'Deny the photo library',
  lowSpace: 'Low on space',
  diskFull: 'Full disk',
  saveCancelled: 'Cancel the save dialog',
};

export type SwitchId = keyof typeof SWITCH_LABELS;

export const FONT_SCALES = { '100%': 1, '200%': 2 };

export type TextSize = keyof typeof FONT_SCALES;

export const HISTORY_PRESETS = {
  oneYear: {
    label: 'Load sample data',
    options: { monthCount: 12, tripCount: 80 },
  },
  oneMonth: {
    label: 'Load one month',
    options: { monthCount: 1, tripCount: 12, itemsPerTrip: 40 },
  },
  tenYears: {
    label: 'Load ten years',
    options: {
      monthCount: 120,
      tripCount: 1500,
      itemsPerTrip: 40,
      productCount: 5000,
    },
  },
};

export type HistoryPresetId = keyof typeof HISTORY_PRESETS;

export function listOptionIds<Id extends string>(
  options: Record<Id, unknown>,
): Id[] {
  return Object.keys(options) as Id[];
}
