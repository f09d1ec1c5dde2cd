export const signBodies: Record<string, string> = {};
