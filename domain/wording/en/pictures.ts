export const pictures = {
  'pictures.damaged': 'This picture is damaged, so it could not be read.',
  'pictures.damagedPage': 'Page {number} of this PDF is damaged, so it could not be read.',
  'pictures.huge': 'This picture has more than {most} megapixels, which is too large to read.',
} as const;
