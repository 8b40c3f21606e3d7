# Built from the repository's root: docker build -f backend/Dockerfile .

FROM node:20-alpine AS build
WORKDIR /app
COPY .npmrc package.json package-lock.json tsconfig.base.json ./
COPY pricing/package.json pricing/
COPY backend/package.json backend/
RUN npm ci --workspace backend --ignore-scripts
COPY pricing pricing
COPY backend backend
RUN npm run build && npm ci --workspace backend --ignore-scripts --omit=dev
# npm keeps a package beside its workspace when the root holds another version.
RUN mkdir -p backend/node_modules

FROM node:20-alpine
ENV NODE_ENV=production PORT=3001
WORKDIR /app
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/backend/node_modules backend/node_modules
COPY --from=build /app/backend/migrations backend/migrations
COPY --from=build /app/backend/dist backend/dist
USER node
EXPOSE 3001
HEALTHCHECK --interval=10s --timeout=3s --start-period=20s \
  CMD wget -q -O /dev/null "http://127.0.0.1:$PORT/health"
CMD ["node", "backend/dist/main.js"]
