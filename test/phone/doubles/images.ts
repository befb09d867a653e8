jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(async () => {
    const { coded, phone } = require('../phone');
    if (!phone.pickedImage) return { canceled: true, assets: null };
    if (phone.pickedImage.isDenied) {
      // Neither picker checks a permission. Android's lets the system's refusal through, and iOS's
      // only fails to read the file.
      throw require('react-native').Platform.OS === 'ios'
        ? coded('ERR_FAILED_TO_READ_IMAGE', 'Failed to read picked image')
        : coded(
            'ERR_UNEXPECTED',
            "Call to function 'ExponentImagePicker.launchImageLibraryAsync' has been rejected.\n" +
              '→ Caused by: java.lang.SecurityException: Permission Denial: opening provider',
          );
    }
    const uri = require('./fileSystem').cached('ImagePicker', 'photo');
    return { canceled: false, assets: [{ uri, width: 0, height: 0 }] };
  }),
}));

jest.mock('expo-image-manipulator', () => {
  const { phone } = require('../phone');
  const { createPng } = require('../../support/images');

  const createContext = ({ width, height }) => ({
    crop(area) {
      if (area.originX + area.width > width || area.originY + area.height > height) {
        throw new Error('Invalid crop options have been passed');
      }
      return createContext(area);
    },
    resize(size) {
      if (!(size.width >= 1 && size.height >= 1)) throw new Error('width and height must be > 0');
      return createContext(size);
    },
    renderAsync: async () => ({
      width,
      height,
      async saveAsync({ format = 'jpeg', base64 }) {
        const saved = format === 'png' ? createPng(width, height) : '/9j/';
        return { base64: base64 ? saved : undefined };
      },
    }),
  });

  /** A file is decoded whole, unless it is given bounds. */
  function decode({ maxWidth = Infinity, maxHeight = Infinity } = {}) {
    const { width, height } = phone.pickedImage;
    const scale = Math.min(1, maxWidth / width, maxHeight / height);
    const shrink = (length) => Math.max(1, Math.round(length * scale));
    return (phone.decodedImage = { width: shrink(width), height: shrink(height) });
  }

  return {
    SaveFormat: { PNG: 'png' },
    ImageManipulator: {
      manipulate: (source, bounds) =>
        createContext(typeof source === 'string' ? decode(bounds) : source),
    },
  };
});
