const MAX_CONNECTIONS_PER_USER = 100;

/** This process's open PushConnections, indexed by user. */
export class ConnectionRegistry {
  #connectionsByUserId = new Map();

  /** Past the limit, the user's oldest connection is closed. */
  add(connection) {
    const connections = [...this.listByUser(connection.user.id), connection];
    if (connections.length > MAX_CONNECTIONS_PER_USER) {
      connections.shift().close();
    }
    this.#connectionsByUserId.set(connection.user.id, connections);
  }

  remove(connection) {
    const userId = connection.user.id;
    const others = this.listByUser(userId).filter(
      other => other !== connection,
    );
    if (others.length > 0) {
      this.#connectionsByUserId.set(userId, others);
    } else {
      this.#connectionsByUserId.delete(userId);
    }
  }

  hasUser(userId) {
    return this.#connectionsByUserId.has(userId);
  }

  listByUser(userId) {
    return this.#connectionsByUserId.get(userId) ?? [];
  }

  /** One array of connections for each user, oldest first. */
  listGroups() {
    return [...this.#connectionsByUserId.values()];
  }

  listAll() {
    return this.listGroups().flat();
  }

  closeAll() {
    this.listAll().forEach(connection => connection.close());
  }
}
