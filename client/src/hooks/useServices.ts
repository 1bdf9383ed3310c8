import { DEFAULT_SENSOR_TIMEOUT_HOURS, type User } from '@fillway/core';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Services, UserServices } from '../services/types';

export const ServicesContext = createContext<Services | null>(null);
export const UserServicesContext = createContext<UserServices | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

/** Available on every screen except Sign-in. */
export function useUserServices(): UserServices {
  const userServices = use(UserServicesContext);
  if (userServices === null) throw new Error('useUserServices requires a UserServicesContext provider');
  return userServices;
}

export function useUser(): User {
  return useStore(useUserServices().account.store, (state) => state.user);
}

export function useSensorTimeoutHours(): number {
  const { account } = useUserServices();
  return useStore(
    account.store,
    (state) => state.organization?.sensorTimeoutHours ?? DEFAULT_SENSOR_TIMEOUT_HOURS,
  );
}

export function useIsConnected(): boolean {
  return useStore(useServices().device.store, (state) => state.isConnected);
}
