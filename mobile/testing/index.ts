export { PASSWORD, SIGN_IN_CODE } from '../../dev/inMemoryServer/routes/auth';
export * from './accessibility';
export * from './builders';
export * from './device';
export * from './interactions';
export { deviceState, type MockImage } from './mocks/deviceState';
export { CAMERA_IMAGE } from './mocks/expoCamera';
export * from './renderApp';
export * from './textSize';
