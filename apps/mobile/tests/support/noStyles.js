// Jest resolves no styles.
