name: mennyi

services:
  db:
    image: postgres:15-alpine
    restart: unless-stopped
    environment:
      POSTGRES_USER: mennyi
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - prices:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, which opens only after the first start's set-up.
      test: ['CMD', 'pg_isready', '--host=127.0.0.1', '--username=mennyi']
      interval: 5s
      retries: 12

  backend:
    build:
      context: .
      dockerfile: backend/Dockerfile
    restart: unless-stopped
    init: true
    environment:
      DATABASE_URL: postgres://mennyi@db/mennyi
      # Apart from the address, where it would need escaping.
      PGPASSWORD: ${POSTGRES_PASSWORD}
    ports:
      # Only for the HTTPS proxy on this host.
      - '127.0.0.1:${PORT:-3001}:3001'
    depends_on:
      db:
        condition: service_healthy

volumes:
  prices:
