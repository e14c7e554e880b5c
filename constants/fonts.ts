// Android names an embedded font by its file, and iOS by its PostScript name.
export const fontFamilies = {
  android: { regular: 'Inter_400Regular', strong: 'Inter_600SemiBold', icons: 'Feather' },
  ios: { regular: 'Inter-Regular', strong: 'Inter-SemiBold', icons: 'Feather' },
  web: { regular: 'Inter, sans-serif', strong: 'Inter, sans-serif', icons: 'Feather' },
};
