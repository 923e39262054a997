/* Import this before @rnmapbox/maps. */

import '@rnmapbox/maps/setup-jest';

import { NativeModules } from 'react-native';

// These constants differ between the library's mock and its iOS module.
NativeModules.RNMBXModule.EventTypes.CameraChanged = 'CameraChanged';
delete NativeModules.RNMBXModule.CameraModes.None;
