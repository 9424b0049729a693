// First, because a browser gives Back to its listeners in the order that they were added.
import './src/lib/device/backButton';
import 'expo-router/entry';

import './src/lib/homeWidgets/registerTask';
