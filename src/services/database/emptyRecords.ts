import type { ProjectContent, ProjectOverview, Records } from './types';

export const EMPTY_CONTENT: ProjectContent = {
  parts: [],
  stock: [],
  result: null,
  cutProgress: [],
};

export const EMPTY_OVERVIEW: ProjectOverview = {
  partCount: 0,
  materialIds: [],
  bandTypeIds: [],
  result: null,
  isOutOfDate: false,
  needsRefresh: false,
};

export const EMPTY_RECORDS: Records = {
  projects: {},
  overviews: {},
  materials: {},
  bandTypes: {},
  offcuts: {},
  contents: {},
};
