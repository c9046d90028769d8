/** While this cookie is "true", the preview's API proxy drops connections, so requests really fail. */
export const OFFLINE_COOKIE = 'preview-offline';
