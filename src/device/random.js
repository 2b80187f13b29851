// Gives Hermes the `crypto.getRandomValues` that uuid needs. Import it first.
import 'react-native-get-random-values';
