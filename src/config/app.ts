export const APP_NAME = 'Handful';
export const PRO_NAME = 'Pro';

/** The language of every catalogue fact. */
export const CATALOGUE_LANGUAGE = 'en';

/** In pixels. */
export const SHARE_IMAGE_SIZE = { width: 1080, height: 1350 } as const;
