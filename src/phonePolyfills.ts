// Hermes has no `crypto.getRandomValues`.
import 'react-native-get-random-values';
// React Native's `URL` accepts any text. firebase/functions would then take its
// region for a custom domain, and send every call to a wrong address.
import 'react-native-url-polyfill/auto';
