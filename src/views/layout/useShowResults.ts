import { StackActions, useNavigation } from '@react-navigation/native';

/** A layout is always opened from the Results tab, which the project screen still shows. */
export function useShowResults(projectId: string): () => void {
  const navigation = useNavigation();
  return () => navigation.dispatch(StackActions.popTo('Project', { projectId }));
}
