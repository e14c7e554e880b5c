create table public.static_pages (
  slug text primary key check (slug ~ '^[a-z][a-z-]{0,59}$'),
  body_html text not null default '',
  body_source text,
  updated_at timestamptz(3) not null default now(),
  constraint page_body_fits check (private.body_fits(body_html, body_source))
);

create trigger touch before update on public.static_pages for each row execute function private.touch();

alter table public.static_pages enable row level security;

create policy anyone_reads on public.static_pages for select to anon, authenticated using (true);
create policy editor_creates on public.static_pages for insert to authenticated with check ((select private.is_editor()));
create policy editor_edits on public.static_pages for update to authenticated using ((select private.is_editor()));

grant select on public.static_pages to anon, authenticated;
grant insert (slug, body_html, body_source), update (body_html, body_source) on public.static_pages to authenticated;
grant all on public.static_pages to service_role;
