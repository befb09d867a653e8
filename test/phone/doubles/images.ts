jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(async () => {
    const { pickedImage } = require('../phone').phone;
    if (!pickedImage) return { canceled: true, assets: null };
    const uri = require('./fileSystem').cached('ImagePicker', 'photo');
    return { canceled: false, assets: [{ uri, width: 0, height: 0 }] };
  }),
}));

jest.mock('expo-image-manipulator', () => {
  const { phone } = require('../phone');
  const context = (size) => ({
    crop({ originX, originY, width, height }) {
      if (originX + width > size.width || originY + height > size.height) {
        throw new Error('Invalid crop options have been passed');
      }
      return context({ width, height });
    },
    resize: context,
    renderAsync: async () => ({
      ...size,
      async saveAsync({ format = 'jpeg', base64 }) {
        phone.savedImage = { ...size, format };
        return { base64: base64 ? phone.pickedImage.png : undefined };
      },
    }),
  });
  return {
    SaveFormat: { PNG: 'png' },
    ImageManipulator: {
      manipulate: (source) => context(typeof source === 'string' ? phone.pickedImage : source),
    },
  };
});
