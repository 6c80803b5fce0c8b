// A browser keeps the focused input in view itself.
export { ScrollView as default } from 'react-native';
