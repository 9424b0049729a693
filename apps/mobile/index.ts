import 'expo-router/entry';

import './src/lib/homeWidgets/registerTask';
