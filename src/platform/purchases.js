import {
  applicationId,
  ApplicationReleaseType,
  getInstallReferrerAsync,
  getIosApplicationReleaseTypeAsync,
} from 'expo-application';
import { Platform } from 'react-native';

const appStore = {
  url: 'https://apps.apple.com/search?term=Gentle%20Slope',
  madeThisInstall: async () =>
    (await getIosApplicationReleaseTypeAsync()) === ApplicationReleaseType.APP_STORE,
};
const googlePlay = {
  url: `https://play.google.com/store/apps/details?id=${applicationId}`,
  madeThisInstall: async () => Boolean(await getInstallReferrerAsync()),
};

/**
 * The app is paid for up front, so a store's install is a purchase. Any other install may be a
 * tester's or a phone transfer, so without a billing library a phone never answers 'notOwned'.
 */
export function createPhonePurchases() {
  const store = Platform.select({ ios: appStore, android: googlePlay });
  return {
    storeUrl: store.url,
    check: async () => ((await store.madeThisInstall()) ? 'owned' : 'unknown'),
  };
}
