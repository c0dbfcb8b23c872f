/** The URL path of a route, without the leading slash: ProjectEditor is "project-editor". */
export function getRoutePath(routeName) {
  return routeName === 'Home' ? '' : routeName.replace(/(?<=.)[A-Z]/g, '-$&').toLowerCase();
}
