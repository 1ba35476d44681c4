export { createDealer } from './dealers';
export { hashPassword } from './passwordHashing';
