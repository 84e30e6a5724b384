import { useEffect, useState } from 'react';

import type { ApplicationFormParams } from '../../navigation/routes';
import type { ApplicationValues } from '../../utils/applications/formValues';
import {
  buildNewValues,
  buildTankValues,
  repeatTankMix,
} from '../../utils/applications/initialValues';
import { getFreshConditions } from '../../utils/weather/weather';
import { useAreas } from '../areas/useAreas';
import { useNow } from '../common/useNow';
import { useProducts } from '../products/useProducts';
import { combineQueryStates } from '../sync/queryState';
import { useUnsentWrite } from '../sync/useQueuedWrites';
import type { SyncedQuery } from '../sync/useSyncedQuery';
import { useWeather } from '../weather/useWeather';
import { useApplicationContext } from './useApplicationContext';
import { useRecentTankMixes, useTankMix } from './useTankMixes';

/** data is set once, when its sources have loaded, so that no refetch can reset the open form. */
export function useInitialApplicationValues(
  params: ApplicationFormParams,
): SyncedQuery<ApplicationValues | undefined> {
  const context = useApplicationContext();
  const nowMs = useNow();
  const weather = useWeather();
  const recentTanks = useRecentTankMixes();
  const repeatedTank = useTankMix(params.repeatedTankMixId);
  const rejectedWrite = useUnsentWrite(params.rejectedTankMixId);
  const products = useProducts();
  const referenceState = combineQueryStates(products, useAreas());
  const [values, setValues] = useState<ApplicationValues>();

  // The form accepted a rejected tank mix, so the cached product limits may be out of date.
  const { refetch: refetchProducts } = products;
  useEffect(() => {
    if (params.rejectedTankMixId) void refetchProducts();
  }, [params.rejectedTankMixId, refetchProducts]);

  function buildValues(): ApplicationValues {
    if (rejectedWrite?.route === 'POST /tank-mixes')
      return buildTankValues(rejectedWrite.body, context);
    const conditions = getFreshConditions(weather.data, nowMs);
    const newValues = buildNewValues(
      { task: params, conditions, recentTanks: recentTanks.data },
      context,
    );
    const tank = repeatedTank.data;
    return tank ? repeatTankMix(newValues, { tank, task: params }, context) : newValues;
  }

  const state = params.repeatedTankMixId
    ? combineQueryStates(referenceState, repeatedTank)
    : referenceState;
  // The form also opens without the weather and the recent tank mixes, once their fetch has failed.
  const status =
    weather.status === 'loading' || recentTanks.status === 'loading' ? 'loading' : state.status;
  if (!values && status === 'ready') setValues(buildValues());
  return { ...state, status, data: values };
}
