import { routes } from '@vendor-wallet/contract';
import type { Module } from '../../platform/module.ts';
import { findPlaces } from './find.ts';

export const placesModule: Module = api => {
  api.handle(routes.findPlaces, async ({ query }) => ({ items: findPlaces(query.q), next: null }), {
    costly: true,
  });
  return {};
};
