import { useAppDispatch } from '../../store/hooks';
import { updateProject } from '../../store/projects/projectThunks';
import type { Project } from '../../types';

type CreateSetter = <Key extends keyof Project>(key: Key) => (value: Project[Key]) => void;

/** Returns a function that gives the change handler of one project setting. */
export function useProjectSetter(projectId: string): CreateSetter {
  const dispatch = useAppDispatch();
  return key => value => dispatch(updateProject(projectId, { [key]: value }));
}
