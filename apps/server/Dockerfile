FROM rust:1.95-bookworm AS build
WORKDIR /build
COPY . .
RUN cargo build --release --locked

FROM debian:bookworm-slim
RUN apt-get update \
    && apt-get install --yes --no-install-recommends ca-certificates \
    && rm -rf /var/lib/apt/lists/* \
    && useradd --system --uid 10001 squadwell \
    && install --directory --owner squadwell /var/lib/squadwell/media
COPY --from=build /build/target/release/squadwell-server /usr/local/bin/
USER squadwell
ENV HOST=0.0.0.0 MEDIA_DIRECTORY=/var/lib/squadwell/media
VOLUME /var/lib/squadwell/media
EXPOSE 8080
ENTRYPOINT ["squadwell-server"]
CMD ["serve"]
