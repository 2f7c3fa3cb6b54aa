export type ProjectTab = 'parts' | 'stock' | 'settings' | 'results';

export interface ProjectTabProps {
  projectId: string;
  onShowTab: (tab: ProjectTab) => void;
}
