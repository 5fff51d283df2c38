/** SVG geometry of the house-and-clock mark, shared by the logo and the favicon. */
export const BRAND_MARK = {
  viewBox: '0 0 24 24',
  strokeWidth: 2,
  housePath: 'M3 10 12 2.5l9 7.5v9.5a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2Z',
  clockHandsPath: 'M12 10v4.5l3.2 2',
};
