export { VirtualizedList as WindowedList } from 'react-native';
