create type public.news_kind as enum ('article', 'announcement', 'news');

-- The limit is on what a person wrote. HTML made from Markdown gets room for its tags and escapes.
create function private.body_fits(html text, source text) returns boolean
language sql immutable
return char_length(coalesce(source, html)) <= 50000 and octet_length(html) <= 400000;

create table public.news_items (
  id uuid primary key default gen_random_uuid(),
  kind public.news_kind not null,
  title text not null check (private.fits(title, 1, 120)),
  body_html text not null default '',
  body_source text,
  cover_key text check (private.fits(cover_key, 1, 200)),
  published_at timestamptz(3) check (isfinite(published_at)),
  status public.publication_status not null default 'draft',
  created_at timestamptz(3) not null default now(),
  updated_at timestamptz(3) not null default now(),
  constraint news_body_fits check (private.body_fits(body_html, body_source))
);

create index news_published on public.news_items (published_at, id) where status = 'published';

create function private.date_news() returns trigger
language plpgsql set search_path = '' as $$
begin
  if new.status = 'published' then
    new.published_at := coalesce(new.published_at, old.published_at, now());
  end if;
  return new;
end $$;

create trigger date_news before insert or update on public.news_items for each row execute function private.date_news();
create trigger touch before update on public.news_items for each row execute function private.touch();

alter table public.news_items enable row level security;

create policy anyone_reads on public.news_items for select to anon, authenticated using (status = 'published');
create policy editor_reads on public.news_items for select to authenticated using ((select private.is_editor()));
create policy editor_creates on public.news_items for insert to authenticated with check ((select private.is_editor()));
create policy editor_edits on public.news_items for update to authenticated using ((select private.is_editor()));
create policy editor_deletes_drafts on public.news_items for delete to authenticated
using ((select private.is_editor()) and status = 'draft');

grant select on public.news_items to anon, authenticated;
grant insert (id, kind, title, body_html, body_source, cover_key, status),
  update (kind, title, body_html, body_source, cover_key, status),
  delete on public.news_items to authenticated;
grant all on public.news_items to service_role;

-- Without the body, which is long and fetched by itself.
create function private.news_json(item public.news_items) returns jsonb
language sql stable
return jsonb_build_object(
  'id', (item).id, 'kind', (item).kind, 'title', (item).title, 'cover_key', (item).cover_key,
  'published_at', (item).published_at, 'created_at', (item).created_at, 'updated_at', (item).updated_at);

create function public.latest_news(
  page_size int default 20,
  after_at timestamptz default 'infinity',
  after_id uuid default null
) returns jsonb language plpgsql stable set search_path = '' as $$
begin
  return private.page((
    select jsonb_agg(summary) from (
      select private.news_json(item) summary from public.news_items item
      where status = 'published' and (published_at, id) < (after_at, after_id)
      order by published_at desc, id desc limit private.page_limit(page_size)
    ) picked), page_size);
end $$;

revoke all on function public.latest_news from public;
grant execute on function public.latest_news to anon, authenticated, service_role;
