import { useCourse } from '../../context/AccountContext';
import { listSetupSteps, type SetupStep } from '../../utils/course/setupSteps';
import { useAreas } from '../areas/useAreas';
import { useMachines } from '../machines/useMachines';
import { useProducts } from '../products/useProducts';
import { combineQueryStates, type QueryState } from '../sync/queryState';
import { useUsers } from '../users/useUsers';

interface SetupProgress {
  query: QueryState;
  steps: SetupStep[];
  doneCount: number;
  /** Undefined once every step is done, and until query is ready. */
  nextStep: SetupStep | undefined;
}

export function useSetupProgress(): SetupProgress {
  const course = useCourse();
  const areas = useAreas();
  const users = useUsers();
  const machines = useMachines();
  const products = useProducts();
  const query = combineQueryStates(areas, users, machines, products);
  const steps = listSetupSteps(course, {
    areas: areas.data,
    users: users.data,
    machines: machines.data,
    products: products.data,
  });
  return {
    query,
    steps,
    doneCount: steps.filter(({ isDone }) => isDone).length,
    nextStep: query.status === 'ready' ? steps.find(({ isDone }) => !isDone) : undefined,
  };
}
