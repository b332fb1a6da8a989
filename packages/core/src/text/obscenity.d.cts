export * from 'obscenity';
