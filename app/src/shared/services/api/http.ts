import axios from 'axios';
import { serverUrl } from '@/config';

const TIMEOUT_MS = 15_000;

export const http = axios.create({ baseURL: serverUrl, timeout: TIMEOUT_MS });
