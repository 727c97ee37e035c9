// Replaces MapLibre's native modules, so that its real JavaScript runs. Import it before the map.
import {TurboModuleRegistry} from 'react-native';

jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
    ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
    findNodeHandle: () => 1
}));

const subscribe = () => jest.fn(() => ({remove: jest.fn()}));

export const native = {
    MLRNCameraModule: {setStop: jest.fn()},
    MLRNLocationModule: {start: jest.fn(), stop: jest.fn(), onUpdate: subscribe()},
    MLRNLogModule: {onLog: subscribe()},
    MLRNMapViewModule: {project: async () => [100, 100]},
    MLRNTransformRequestModule: {addHeader: jest.fn()}
};

const {getEnforcing} = TurboModuleRegistry;
jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockImplementation(name =>
    name.startsWith('MLRN') ? (native[name] ?? {}) : getEnforcing(name)
);
