import type {ScreenRoutes} from '../../shared';
import {CatalogScreen} from './screens/CatalogScreen';
import {ModelFormScreen} from './screens/ModelFormScreen';
import {ModelScreen} from './screens/ModelScreen';
import {PartFormScreen} from './screens/PartFormScreen';
import {PartScreen} from './screens/PartScreen';

declare global {
  interface ScreenParams {
    Catalog: {
      tab?: 'models' | 'parts';
      hp?: string;
      phase?: string;
      stage?: string;
      modelId?: string;
    };
    Model: {id: string};
    Part: {id: string};
    ModelForm: {id: string};
    PartForm: {id: string};
  }
}

export const catalogScreens = {
  Catalog: {path: 'catalog', permission: 'signedIn', component: CatalogScreen},
  Model: {path: 'models/:id', permission: 'signedIn', component: ModelScreen},
  Part: {path: 'parts/:id', permission: 'signedIn', component: PartScreen},
  ModelForm: {
    path: 'models/:id/edit',
    permission: 'administer',
    component: ModelFormScreen,
  },
  PartForm: {
    path: 'parts/:id/edit',
    permission: 'administer',
    component: PartFormScreen,
  },
} satisfies ScreenRoutes;
