export { default as preferenceStorage } from '@react-native-async-storage/async-storage';
