/** Those of `paths` that are `path` itself or lie anywhere under it. */
export function selectSubtree(paths, path) {
  return [...paths].filter(candidate => candidate === path || candidate.startsWith(`${path}/`));
}

/** The names of those of `paths` that lie directly inside `directory`. */
export function listChildNames(paths, directory) {
  return selectSubtree(paths, directory)
    .map(path => path.slice(directory.length + 1))
    .filter(name => name !== '' && !name.includes('/'));
}
