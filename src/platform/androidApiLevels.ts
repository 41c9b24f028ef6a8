export const ANDROID_12_API_LEVEL = 31;
export const ANDROID_13_API_LEVEL = 33;
