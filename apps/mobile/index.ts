import '@expo/metro-runtime';
import './src/state/background';
import 'expo-router/entry';
