// expo-crypto calls crypto.randomUUID, which a plain-HTTP page does not have.
export { v4 as createId } from '@lukeed/uuid/secure';
