import type { LocationAccess } from '@/services/location';

export function canReadLocation(access: LocationAccess | null): boolean {
  return access === 'approximate' || hasPreciseLocation(access);
}

export function hasPreciseLocation(access: LocationAccess | null): boolean {
  return access === 'foreground' || access === 'always';
}
