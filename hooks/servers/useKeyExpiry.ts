import { keyExpiryOf, type KeyExpiry } from '@/services/connection/keyExpiry';
import type { Server } from '@/types/server';
import { useNow } from '@/hooks/ui/useNow';

export const useKeyExpiry = (server: Server): KeyExpiry => keyExpiryOf(server, useNow(server.lastSyncAt));
