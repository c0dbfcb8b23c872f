export function MessagingProvider({ children }) {
  return children;
}
