import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { Security } from '../security';

export const deviceSecurity: Security = {
  secrets: { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync },
};
