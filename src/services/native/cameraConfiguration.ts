import { Platform } from 'react-native';
import {
  getCameraFormat,
  type CameraDevice,
  type CameraProps,
  type CodeType,
  type DeviceFilter,
} from 'react-native-vision-camera';
import { CODE_FORMATS } from '../../modules/codes/types';

/**
 * A multi-lens iPhone switches to its ultra-wide lens to focus on a close tag.
 * On Android, any filter disables the library's preference for the main lens.
 */
export function getDeviceFilter(): DeviceFilter {
  return Platform.OS === 'ios'
    ? {
        physicalDevices: [
          'ultra-wide-angle-camera',
          'wide-angle-camera',
          'telephoto-camera',
        ],
      }
    : {};
}

/** ML Kit decodes no DataBar, and Android throws when one is requested. */
export function listCodeTypes(): CodeType[] {
  return Platform.OS === 'ios'
    ? [
        ...CODE_FORMATS,
        'itf-14',
        'gs1-data-bar-limited',
        'gs1-data-bar-expanded',
      ]
    : CODE_FORMATS.filter(format => format !== 'gs1-data-bar');
}

/**
 * An iOS snapshot copies a video frame, whose format also limits the photo's
 * size. Android copies the preview and takes full-size photos by default.
 */
export function getCaptureProps(device: CameraDevice): Partial<CameraProps> {
  if (Platform.OS !== 'ios') {
    return { photo: true };
  }
  return {
    photo: true,
    video: true,
    // The default with `video` is a lossy pixel format.
    enableBufferCompression: false,
    format: getCameraFormat(device, [
      { videoResolution: { width: 1920, height: 1080 } },
      { photoResolution: 'max' },
    ]),
  };
}
