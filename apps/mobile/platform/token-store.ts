import type { TokenStore } from "@potright/client";
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

// SecureStore keys cannot contain colons.
const TOKEN_KEY = "session-token.v1";
const INSTALL_MARKER_KEY = "install-marker:v1";
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** `readToken` rejects while the keychain is locked, which lasts from boot to the first unlock. */
export function createTokenStore(): TokenStore {
  const clearToken = () => SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS);

  return {
    async readToken() {
      // The iOS keychain survives an uninstall and AsyncStorage does not, so a token without the
      // marker belongs to a previous installation.
      if ((await AsyncStorage.getItem(INSTALL_MARKER_KEY)) === null) {
        await clearToken();
        return null;
      }
      return SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS);
    },
    async writeToken(token) {
      await SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS);
      await AsyncStorage.setItem(INSTALL_MARKER_KEY, "true");
    },
    clearToken,
  };
}
